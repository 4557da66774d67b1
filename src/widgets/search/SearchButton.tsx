import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {openTab} from '../../features/navigation/navigationRef';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {IconButton} from '../../shared/ui/IconButton';

export const SearchButton = (): ReactNode => {
  const {t} = useTranslation('search');
  // A large title needs the room, and the tab bar leads to the same place.
  if (useTheme().isLargeText) return null;
  return (
    <IconButton
      glyph={Search}
      label={t('field')}
      onPress={() => openTab('Search', {focus: true})}
    />
  );
};
