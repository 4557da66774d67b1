import type {PlacesParams} from '../../features/navigation/params/places';
import type {Screens} from '../../features/navigation/routes';
import {BranchesScreen} from '../../screens/branches/BranchesScreen';
import {ClubScreen} from '../../screens/club/ClubScreen';
import {ConsultationScreen} from '../../screens/help/ConsultationScreen';
import {HelpScreen} from '../../screens/help/HelpScreen';

export const placesScreens: Screens<PlacesParams> = {
  Club: ClubScreen,
  Branches: BranchesScreen,
  Help: HelpScreen,
  Consultation: ConsultationScreen,
};
