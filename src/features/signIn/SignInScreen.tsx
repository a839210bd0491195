import { type Href, Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/Button';
import { Logo } from '@/ui/Logo';
import { Page } from '@/ui/Page';
import { gaps, makeStyles } from '@/ui/theme';
import { Txt } from '@/ui/Txt';

import { useSessionControl } from '../session/SessionProvider';
import { SignInForm } from './SignInForm';

/** Only a path of our own, so that a crafted link cannot send a user elsewhere after sign-in. */
const OWN_PATH = /^(?:\/[\w-]+)+$/;

export function SignInScreen({ next }: { next?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { session } = useSessionControl();
  const [isNew, setIsNew] = useState(false);
  if (session) return <Redirect href={(next && OWN_PATH.test(next) ? next : '/') as Href} />;

  return (
    <Page title={t('signIn.signIn')} hideHeader scroll width="narrow" contentStyle={styles.page}>
      <View style={styles.brand}>
        <Logo size={72} />
        <Txt role="heading" variant="display">
          {t('common.appName')}
        </Txt>
        <Txt tone="quiet" center>
          {t('signIn.tagline')}
        </Txt>
      </View>
      <SignInForm isNew={isNew} />
      <Button
        variant="quiet"
        label={t(isNew ? 'signIn.toSignIn' : 'signIn.toSignUp')}
        onPress={() => setIsNew(!isNew)}
      />
    </Page>
  );
}

const useStyles = makeStyles(() => ({
  page: { justifyContent: 'center', maxWidth: 420 },
  brand: { alignItems: 'center', gap: gaps.sm, paddingVertical: gaps.lg },
}));
