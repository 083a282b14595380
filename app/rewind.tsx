export { RewindScreen as default } from '../ui/rewind/RewindScreen';
