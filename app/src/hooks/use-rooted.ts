import { useState } from 'react'

import { isRooted } from '@/lib/device/integrity'

/** A rooted or jailbroken phone gets a warning, and cannot withdraw. */
export const useRooted = (): boolean => useState(isRooted)[0]
