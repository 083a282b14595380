export { InterestsScreen as default } from '../ui/interests/InterestsScreen';
