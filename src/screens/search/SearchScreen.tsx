import {MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH} from '@patli/domain';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {type ComponentRef, type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, type TextInput} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ScreenProps} from '../../features/navigation/routes';
import {searchRemembered} from '../../features/redux/recentSearchesSlice';
import {useAppDispatch} from '../../features/redux/store';
import type {CatalogueFilter} from '../../features/search/catalogueFilter';
import {useSearchText} from '../../features/search/useSearchText';
import {size, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Card} from '../../shared/ui/Card';
import {IconButton} from '../../shared/ui/IconButton';
import {Screen} from '../../shared/ui/Screen';
import {TextField} from '../../shared/ui/TextField';
import {useCardLayout} from '../../widgets/product/cardLayout';
import {SearchResults} from '../../widgets/search/SearchResults';
import {SearchStart} from '../../widgets/search/SearchStart';

const UNFILTERED: CatalogueFilter = {};

export const SearchScreen = ({navigation, route: {params}}: ScreenProps<'Search'>): ReactNode => {
  const {t} = useTranslation(['search', 'home']);
  const dispatch = useAppDispatch();
  const {top} = useSafeAreaInsets();
  const {isLargeText} = useTheme();
  const {isStacked} = useCardLayout();
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const {text, query, type, enter} = useSearchText();
  const [filter, setFilter] = useState(UNFILTERED);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  // A filter that is out of sight must not narrow the next search.
  if (query === null && filter !== UNFILTERED) setFilter(UNFILTERED);

  useEffect(() => {
    enter(params?.query ?? '');
    setFilter(UNFILTERED);
    if (params?.focus) setFocusRequestCount(count => count + 1);
  }, [params, enter]);

  useEffect(() => navigation.addListener('blur', () => field.current?.blur()), [navigation]);

  const submit = (entered: string): void => {
    const asked = enter(entered);
    if (!asked) return;
    dispatch(searchRemembered(asked));
    Keyboard.dismiss();
  };

  const clear = (): void => {
    enter('');
    field.current?.focus();
  };

  return (
    <Screen>
      <Card attached style={[styles.finders, {paddingTop: top + space.sm}]}>
        <TextField
          // focus() can run before this tab is attached to the window. autoFocus waits for that.
          key={focusRequestCount}
          autoFocus={focusRequestCount > 0}
          ref={field}
          hideLabel
          role="searchbox"
          icon={isLargeText ? undefined : Search}
          label={t('field')}
          accessibilityHint={t('minimum', {length: MIN_SEARCH_LENGTH})}
          placeholder={t(isStacked ? 'home:searchShort' : 'home:search')}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={() => submit(text)}
          trailing={
            text !== '' && (
              <IconButton
                glyph={X}
                iconSize={18}
                color="secondary"
                label={t('clear')}
                onPress={clear}
              />
            )
          }
          style={styles.field}
        />
        <IconButton
          glyph={ScanBarcode}
          color="link"
          ground="linkTint"
          label={t('home:scan')}
          onPress={() => navigation.navigate('Scanner')}
          style={styles.scan}
        />
      </Card>
      {query === null ? (
        <SearchStart onPick={submit} />
      ) : (
        <SearchResults query={query} filter={filter} onChange={setFilter} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  finders: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  field: {flex: 1},
  scan: {width: size.control, height: size.control},
});
