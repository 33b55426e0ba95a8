import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { SignInForm } from '@/components/staff/sign-in-form'

const CENTRED = { margin: 'auto', width: '100%', maxWidth: 440 } as const

export default function StaffSignIn(): ReactElement {
  return (
    <Ground role="main" contentContainerStyle={CENTRED}>
      <SignInForm />
    </Ground>
  )
}

const Ground = styled.ScrollView`
  background-color: ${({ theme }) => theme.colors.section};
`
