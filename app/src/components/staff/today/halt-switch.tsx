import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { IconBadge } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ActionButton } from '@/components/staff/action-button'
import { setHalted } from '@/lib/api/operations'

export function HaltSwitch({ halted }: { halted: boolean }): ReactElement {
  const { t } = useTranslation('staff')
  const state = halted ? 'halted' : 'running'
  return (
    <Section>
      <Row wrap>
        <IconBadge
          name={halted ? 'pause' : 'check-circle'}
          tone={halted ? 'danger' : 'success'}
        />
        <State gap="none" grow>
          <Text variant="heading" level={2}>
            {t(`halt.${state}.state`)}
          </Text>
          <Text color="secondary">{t(`halt.${state}.hint`)}</Text>
        </State>
        <ActionButton
          label={t(`halt.${state}.action`)}
          icon={halted ? 'play' : 'pause'}
          variant={halted ? 'primary' : 'quiet'}
          title={t(`halt.${state}.question`)}
          message={t(`halt.${state}.message`)}
          done={t(`halt.${halted ? 'running' : 'halted'}.state`)}
          danger={!halted}
          reason
          action={reason => setHalted(!halted, reason)}
        />
      </Row>
    </Section>
  )
}

const State = styled(Column)`
  min-width: 220px;
`
