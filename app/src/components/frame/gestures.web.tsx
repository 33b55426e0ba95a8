// The web has no sheets to drag, which keeps both libraries out of its bundle.
export { Fragment as GestureRoot, Fragment as SheetHost } from 'react'
