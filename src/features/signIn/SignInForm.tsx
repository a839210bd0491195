import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { LIMITS } from '@/core/limits';
import { useTranslation } from '@/i18n';
import { serverChoice } from '@/services/account/serverChoice';
import { toServerUrl } from '@/services/account/serverUrl';
import { postSignIn, postSignUp } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';
import { thisDevice } from '@/services/thisDevice';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { FormField } from '@/ui/FormField';

import { useSessionControl } from '../session/SessionProvider';
import { formRules, say, sayError } from '../shared/words';

export function SignInForm({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSessionControl();
  const schema = z.object({
    displayName: isNew ? formRules.shortName : z.string(),
    email: formRules.email,
    password: isNew ? formRules.newPassword : z.string().min(1, say('text_required')),
    serverUrl: z
      .string()
      .transform(toServerUrl)
      .pipe(z.string(t('signIn.badServer'))),
  });
  const { control, handleSubmit, setError, setValue, clearErrors, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email: '', password: '', serverUrl: '' },
  });
  useEffect(() => {
    void serverChoice.suggest().then((address) => setValue('serverUrl', address));
  }, [setValue]);
  useEffect(() => clearErrors(), [isNew, clearErrors]);

  const submit = handleSubmit(async ({ serverUrl, displayName, ...credentials }) => {
    try {
      const api = createApiClient({ serverUrl, adapter: thisDevice.adapter });
      const reply = await (isNew
        ? postSignUp(api, { ...credentials, displayName })
        : postSignIn(api, credentials));
      await serverChoice.remember(serverUrl);
      await signIn({ ...reply, serverUrl });
    } catch (error) {
      setError('root', { message: sayError(error) });
    }
  });
  const onSubmit = (): void => void (formState.isSubmitting || submit());
  const typedAsIs = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: onSubmit,
  } as const;

  return (
    <>
      {isNew && (
        <FormField
          control={control}
          name="displayName"
          label={t('signIn.name')}
          autoComplete="name"
        />
      )}
      <FormField
        {...typedAsIs}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
      />
      <FormField
        {...typedAsIs}
        name="password"
        label={t('signIn.password')}
        hint={isNew ? t('signIn.passwordHint', { min: LIMITS.passwordMin }) : undefined}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
      />
      {serverChoice.editable && (
        <FormField
          {...typedAsIs}
          name="serverUrl"
          label={t('signIn.server')}
          hint={t('signIn.serverHint')}
          inputMode="url"
        />
      )}
      {formState.errors.root?.message ? (
        <Callout tone="danger" message={formState.errors.root.message} />
      ) : null}
      <Button
        label={t(isNew ? 'signIn.signUp' : 'signIn.signIn')}
        busy={formState.isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
