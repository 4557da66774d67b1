import type {Language} from '@patli/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import {Button, Modal, Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import type {DayPickerProps} from './deviceServices';
import {toCalendarDate, toPickerRange} from './pickerDates';

const WORDING: Record<Language, {locale: string; close: string}> = {
  es: {locale: 'es-MX', close: 'Cerrar'},
  en: {locale: 'en-US', close: 'Close'},
};

export const IosDayPicker = (props: DayPickerProps): ReactNode => {
  const {language, label, onPick, onDismiss} = props;
  const {colors, isDark} = useTheme();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, {backgroundColor: colors.surface}]}>
          <DateTimePicker
            mode="date"
            display="inline"
            {...toPickerRange(props)}
            locale={WORDING[language].locale}
            accessibilityLabel={label}
            accentColor={colors.link}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => onPick(toCalendarDate(date))}
          />
          <Button title={WORDING[language].close} color={colors.link} onPress={onDismiss} />
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  panel: {maxWidth: '100%', padding: 8, borderRadius: 24},
});
