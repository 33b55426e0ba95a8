import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { staffSignIn } from '@autoinvest/contract/staff'

import { Banner } from '@/components/common/banner'
import { Brand } from '@/components/common/brand'
import { Button } from '@/components/common/button'
import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { TextField } from '@/components/common/text-field'
import { LanguageSwitch } from '@/components/frame/language-switch'
import { useZodForm } from '@/hooks/use-zod-form'
import { ApiError, messageOf } from '@/lib/api/errors'
import { enterSandboxConsole, signInStaff } from '@/lib/api/staff'
import { healthQuery } from '@/lib/queries/staff'

export function SignInForm(): ReactElement {
  const { t } = useTranslation(['staff', 'staffProposals'])
  const sandbox = useQuery(healthQuery).data?.mode === 'sandbox'
  const { control, handleSubmit } = useZodForm(
    staffSignIn,
    { email: '', password: '', code: '' },
    { mode: 'onSubmit' }
  )
  const { mutate, error, isPending } = useMutation({ mutationFn: signInStaff })
  const enter = useMutation({ mutationFn: enterSandboxConsole })
  const submit = handleSubmit(values => mutate(values))
  const locked = error instanceof ApiError && error.code === 'locked'
  const field = { control, onSubmit: submit }

  return (
    <Fields gap="xl">
      <Row justify="space-between">
        <Brand />
        <LanguageSwitch />
      </Row>
      <Text variant="title" level={1}>
        {t('signIn.title')}
      </Text>
      {sandbox && (
        <Banner tone="warning" icon="flask" message={t('signIn.sandbox')}>
          <Button
            label={t('signIn.enter')}
            compact
            busy={enter.isPending}
            onPress={() => enter.mutate({})}
          />
          <Button
            label={t('staffProposals:enterAs')}
            variant="quiet"
            compact
            onPress={() => enter.mutate({ email: 'colleague@example.com' })}
          />
        </Banner>
      )}
      <TextField
        {...field}
        name="email"
        kind="email"
        label={t('signIn.email')}
      />
      <TextField
        {...field}
        name="password"
        kind="password"
        label={t('signIn.password')}
      />
      <TextField {...field} name="code" kind="code" label={t('signIn.code')} />
      {error && (
        <Banner
          tone="danger"
          message={locked ? t('signIn.locked') : messageOf(error)}
        />
      )}
      <Button
        label={t('signIn.submit')}
        variant={sandbox ? 'quiet' : 'primary'}
        busy={isPending}
        onPress={submit}
      />
    </Fields>
  )
}

const Fields = styled(Column)`
  padding: ${({ theme }) => theme.space.xl}px;
`
