import { useServices } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { useToast } from './Toast';

/** Returns a function that opens `url` outside the app, and shows a toast if the system cannot. */
export function useUrlOpener(): (url: string) => void {
  const t = useTranslator();
  const showToast = useToast();
  const { system } = useServices();

  return (url) => {
    system.openUrl(url).catch(() => showToast({ message: t('account.legal.openFailed') }));
  };
}
