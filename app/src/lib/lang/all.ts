import { texts as cs } from './cs'
import { texts as en } from './en'

export const allTexts = { cs, en }
