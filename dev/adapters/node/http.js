/** The HTTP adapter under Node: axios over Node's own HTTP client, never through a proxy. */
import axios from "axios";

export function createNodeHttp() {
  return axios.create({ adapter: "http", proxy: false });
}
