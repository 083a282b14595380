export { CompassScreen as default } from '../ui/compass/CompassScreen';
