import {useIsFocused} from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOnline} from '../../features/api/http/connection';
import {useBarcodeLookup} from '../../features/scanner/useBarcodeLookup';
import {useCameraAccess} from '../../features/scanner/useCameraAccess';
import {useDevice} from '../../shared/native/DeviceContext';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {IconButton} from '../../shared/ui/IconButton';
import {Screen} from '../../shared/ui/Screen';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {TitleBar} from '../../shared/ui/TitleBar';
import {BarcodeForm} from '../../widgets/scanner/BarcodeForm';
import {ScanObstacle} from '../../widgets/scanner/ScanObstacle';
import {SHADE, Viewfinder} from '../../widgets/scanner/Viewfinder';

export const ScannerScreen = (): ReactNode => {
  const {t} = useTranslation('search', {keyPrefix: 'scanner'});
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {CameraView} = useDevice().scanner;
  const camera = useCameraAccess();
  const lookup = useBarcodeLookup();
  const isOnline = useIsOnline();
  const isSeen = useIsFocused() && camera.isAppInFront;
  const [isTorchOn, setTorchOn] = useState(false);

  const hasCamera = camera.state === 'granted';
  const isClear =
    isOnline && !lookup.error && (hasCamera || camera.state === 'asking' || lookup.isPending);
  const isFilming = hasCamera && isClear && isSeen;

  // A lookup error blocks scanning, so it must not outlast the connection state that caused it.
  const {reset} = lookup;
  useEffect(() => reset(), [isOnline, reset]);

  const torch = hasCamera && isClear && (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      glyph={Flashlight}
      label={t('torch')}
      color={isTorchOn ? 'night' : 'onFill'}
      ground={isTorchOn ? 'bolt' : 'heroPanel'}
      onPress={() => setTorchOn(!isTorchOn)}
      style={styles.torch}
    />
  );

  return (
    <Screen darkTop ground="night">
      <View style={styles.stage}>
        {hasCamera && (
          <CameraView
            isActive={isFilming}
            isTorchOn={isTorchOn && isFilming}
            onCode={lookup.read}
            onError={camera.noteFailure}
            style={[StyleSheet.absoluteFill, !isClear && styles.unseen]}
          />
        )}
        <View style={[styles.bar, {paddingTop: top}]}>
          <TitleBar title={t('title')} color="onFill" trailing={torch} />
        </View>
        {isClear ? (
          <Viewfinder isLookingUp={lookup.isPending} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
            <Card role="alert" style={styles.obstacle}>
              <ScanObstacle camera={camera} lookup={lookup} />
            </Card>
          </ScrollView>
        )}
      </View>
      <ScreenFooter>
        <BarcodeForm onSubmit={lookup.lookUp} />
      </ScreenFooter>
    </Screen>
  );
};

const useStyles = createStyles(({colors}) => ({
  stage: {flex: 1, overflow: 'hidden'},
  unseen: {opacity: 0},
  bar: {backgroundColor: colors.night + SHADE},
  torch: {marginRight: space.sm},
  centred: {flexGrow: 1, justifyContent: 'center', padding: space.gutter},
  obstacle: {padding: 0},
}));
