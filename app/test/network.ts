import { phone } from './fakes'

const PHONE_SERVER = 'http://phone.invalid'

/** Where the app's requests go, once a test has started a server. */
export const network = { server: '' }

/** axios, with the app's requests sent through the faked phone's network. */
export function phoneAxios() {
  const axios = jest.requireActual('axios')
  const http = axios.getAdapter('http')
  axios.defaults.proxy = false
  axios.defaults.adapter = async config => {
    if (!config.baseURL?.startsWith(PHONE_SERVER)) return http(config)
    if (!phone.online || !network.server) {
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config)
    }
    const baseURL = config.baseURL.replace(PHONE_SERVER, network.server)
    return http({ ...config, baseURL })
  }
  return axios
}
