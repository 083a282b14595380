export { PlaceInterestsScreen as default } from '../../ui/interests/PlaceInterestsScreen';
