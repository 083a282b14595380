import type { PropsWithChildren, ReactNode } from 'react';

import { convertToApiError } from '../../../services/api/apiError';
import type { ControlMutation } from '../controlRequests';

type SectionProps = PropsWithChildren<{ title: string; mutation?: ControlMutation }>;

/** A card of controls. It shows the progress and failure of `mutation`. */
export function Section({ title, mutation, children }: SectionProps): ReactNode {
  return (
    <section aria-label={title}>
      <h2>
        {title}
        <span role="status">{mutation?.isPending && 'Applying…'}</span>
      </h2>
      <fieldset disabled={mutation?.isPending}>{children}</fieldset>
      {mutation?.error && (
        <p role="alert" className="notice danger">
          {convertToApiError(mutation.error).message}
        </p>
      )}
    </section>
  );
}
