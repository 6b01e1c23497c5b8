/** The part of `XMLHttpRequest` that axios uses, answered by a server of `createFakeServer`. */
export function createFakeXmlHttpRequest(server, apiUrl) {
  return class FakeXmlHttpRequest {
    onloadend = null;
    requestHeaders = new Map();

    open(method, url) {
      Object.assign(this, { method, url: url.replace(apiUrl, '') });
    }

    setRequestHeader(name, value) {
      this.requestHeaders.set(name, value);
    }

    async send(data) {
      const { method, url, requestHeaders: headers } = this;
      const response = await server.handleRequest({ method, url, headers, data });
      this.status = response.status;
      this.responseText = response.data;
      this.getAllResponseHeaders = () =>
        Object.entries(response.headers)
          .map(([name, value]) => `${name}: ${value}`)
          .join('\r\n');
      this.onloadend();
    }

    abort() {}
  };
}
