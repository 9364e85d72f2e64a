/** The HTTP adapter: axios over React Native's XMLHttpRequest. Each service sets its own timeout. */
import axios from "axios";

export function createDeviceHttp() {
  // React Native stores and sends cookies unless withCredentials is false. Public files need none.
  return axios.create({ withCredentials: false });
}
