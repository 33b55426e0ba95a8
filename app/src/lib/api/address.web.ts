/** The server that serves the web app also serves its API. */
export const SERVER_URL: string = window.location.origin
