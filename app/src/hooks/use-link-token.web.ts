import { useEffect, useState } from 'react'

const tokenIn = (url: string): string => /#token=([\w-]+)/.exec(url)?.[1] ?? ''

/** A second link differs only after the #, so the browser opens it without loading the page again. */
export function useLinkToken(): string {
  const [token, setToken] = useState(() => tokenIn(location.href))
  useEffect(() => {
    const follow = ({ newURL }: HashChangeEvent): void =>
      setToken(tokenIn(newURL))
    addEventListener('hashchange', follow)
    return () => removeEventListener('hashchange', follow)
  }, [])
  return token
}
