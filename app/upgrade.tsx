export { UpgradeScreen as default } from '../ui/upgrade/UpgradeScreen';
