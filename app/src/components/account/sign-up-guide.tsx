import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { useGo } from '@/hooks/use-go'
import { profileQuery } from '@/lib/queries/profile'

/** Opens the step at which sign-up stopped, once for each launch or sign-in. */
export function SignUpGuide(): null {
  const { data: profile } = useQuery(profileQuery)
  const navigation = useNavigation()
  const go = useGo()
  const guided = useRef(false)

  useEffect(() => {
    if (!profile || guided.current) return
    guided.current = true
    // A screen that was opened by a link stays in front.
    if (navigation.getState()?.index) return
    if (profile.kycStatus === 'none') go.to('Identity')
    else if (profile.riskScore === null) go.to('Questionnaire')
  }, [profile, navigation, go])

  return null
}
