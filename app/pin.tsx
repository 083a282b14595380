export { PinScreen as default } from '../ui/search/PinScreen';
