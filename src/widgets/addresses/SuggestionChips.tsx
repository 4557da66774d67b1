import {useField} from 'formik';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';

type SuggestionChipsProps = {name: string; options: readonly string[]};

/** One-tap answers for a text field of the enclosing form. */
export const SuggestionChips = ({name, options}: SuggestionChipsProps): ReactNode => {
  const [{value}, , {setValue}] = useField<string>(name);
  if (options.length === 0) return null;
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          ground="field"
          label={option}
          selected={option === value}
          onPress={() => setValue(option)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm}});
