import { useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AppState, Linking, Platform, ScrollView } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/Button';
import { Empty, type EmptyProps } from '@/ui/Empty';
import { Camera, CameraOff, Lock } from '@/ui/icons';
import { Loading } from '@/ui/Loading';

import { Viewfinder } from './Viewfinder';

const ON_WEB = Platform.OS === 'web';

/** The camera, or the reason why there is none. */
export function CameraArea({ onRead }: { onRead: (code: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const focused = useIsFocused();
  if (ON_WEB && !window.isSecureContext) {
    return (
      <Explanation icon={Lock} title={t('scan.insecureTitle')} body={t('scan.insecureBody')} />
    );
  }
  // A camera left mounted keeps running behind other screens.
  return focused ? <PermittedCamera onRead={onRead} /> : null;
}

function PermittedCamera({ onRead }: { onRead: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [permission, request, refresh] = useCameraPermissions();
  useEffect(() => {
    // The user may be coming back from Settings.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !permission?.granted) void refresh();
    });
    return () => listener?.remove();
  }, [permission?.granted, refresh]);

  if (!permission) return <Loading />;
  if (permission.granted) return <Viewfinder onRead={onRead} />;

  const ask = <Button label={t('scan.allow')} onPress={request} />;
  if (ON_WEB && permission.status === 'denied') {
    return (
      <Explanation
        icon={CameraOff}
        title={t('scan.deniedTitle')}
        body={t('scan.deniedOnWeb')}
        actions={ask}
      />
    );
  }
  if (permission.canAskAgain) {
    return (
      <Explanation
        icon={Camera}
        title={t('scan.askTitle')}
        body={t('scan.askBody')}
        actions={ask}
      />
    );
  }
  return (
    <Explanation
      icon={CameraOff}
      title={t('scan.deniedTitle')}
      body={t('scan.deniedBody')}
      actions={<Button label={t('scan.openSettings')} onPress={() => Linking.openSettings()} />}
    />
  );
}

function Explanation(props: EmptyProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <Empty {...props} />
    </ScrollView>
  );
}
