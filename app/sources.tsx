export { SourcesScreen as default } from '../ui/settings/SourcesScreen';
