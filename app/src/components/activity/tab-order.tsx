export { Fragment as TabOrder } from 'react'
