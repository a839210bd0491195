import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Failure } from '@/ui/Failure';
import { CameraOff } from '@/ui/icons';
import { Loading } from '@/ui/Loading';
import { corners, gaps, makeStyles } from '@/ui/theme';
import { Txt } from '@/ui/Txt';

import { prepareDecoder } from './decoder';

const SYMBOLOGIES: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a', 'code128', 'qr'] };

/** The running camera. `onRead` is called for every frame that shows a code. */
export function Viewfinder({ onRead }: { onRead: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [state, setState] = useState<'preparing' | 'running' | 'broken'>('preparing');
  useEffect(() => {
    if (state !== 'preparing') return;
    prepareDecoder().then(
      () => setState('running'),
      () => setState('broken'),
    );
  }, [state]);

  // On the web the camera keeps the first handler that it was given.
  const latest = useRef(onRead);
  useEffect(() => {
    latest.current = onRead;
  });

  if (state === 'preparing') return <Loading />;
  if (state === 'broken') {
    return (
      <Failure
        icon={CameraOff}
        title={t('scan.brokenTitle')}
        message={t('scan.brokenBody')}
        onRetry={() => setState('preparing')}
      />
    );
  }
  return (
    <View style={styles.view}>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={SYMBOLOGIES}
        onBarcodeScanned={({ data }) => latest.current(data)}
        onMountError={() => setState('broken')}
      />
      <View style={styles.reticle} />
      <Txt variant="smallStrong" center style={styles.hint}>
        {t('scan.hint')}
      </Txt>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.lg,
    padding: gaps.lg,
    overflow: 'hidden',
  },
  reticle: {
    flexShrink: 1,
    width: 280,
    height: 200,
    borderWidth: 3,
    borderColor: colors.ink,
    borderRadius: corners.lg,
    boxShadow: '0 0 0 2000px rgba(0,0,0,0.35)',
  },
  hint: {
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.sm,
    borderRadius: corners.pill,
    backgroundColor: colors.scrim,
  },
}));
