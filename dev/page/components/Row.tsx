import type { PropsWithChildren, ReactNode } from 'react';

type RowProps = PropsWithChildren<{ label: ReactNode; detail?: string }>;

export function Row({ label, detail, children }: RowProps): ReactNode {
  return (
    <div className="row">
      <div className="row-label">
        {label}
        {detail && <small>{detail}</small>}
      </div>
      {children}
    </div>
  );
}
