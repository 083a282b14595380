export { WarningDetailScreen as default } from '../../ui/warnings/WarningDetailScreen';
