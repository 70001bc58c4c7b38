const http = require('node:http');
const https = require('node:https');
const { pipeline } = require('node:stream');

/** Forwards `request` to `targetUrl`, so that the API needs no CORS headers for the preview. */
function proxyApiRequest(targetUrl, request, response) {
  const client = targetUrl.protocol === 'https:' ? https : http;
  const options = { method: request.method, headers: { ...request.headers, host: targetUrl.host } };
  // The app sees an unreachable API as it would on a phone: as a request without a response.
  const handleError = (error) => error && response.destroy();

  const apiRequest = client.request(targetUrl, options, (apiResponse) => {
    response.writeHead(apiResponse.statusCode, apiResponse.headers);
    pipeline(apiResponse, response, handleError);
  });
  request.pipe(apiRequest).on('error', handleError);
}

module.exports = { proxyApiRequest };
