export { AppRoot as default } from '../ui/navigation/AppRoot';
export { CrashScreen as ErrorBoundary } from '../ui/navigation/CrashScreen';
