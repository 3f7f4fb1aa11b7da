const {createHash, randomBytes} = require('node:crypto');

const {API_URL} = require('./environment');

const CONNECTOR_URL = `${API_URL}/mcp`;
const CLAUDE_REDIRECT_URI = 'https://claude.ai/api/mcp/auth_callback';

const postJson = (url, body, headers) =>
  fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });

/** Registers a client. `exchangeCode` takes the callback's URL and resolves with an access token. */
const startAuthorization = async redirectUri => {
  const registration = await postJson(`${API_URL}/oauth/register`, {
    redirect_uris: [redirectUri],
  });
  const clientParams = {
    client_id: (await registration.json()).client_id,
    redirect_uri: redirectUri,
    resource: CONNECTOR_URL,
  };
  const verifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    ...clientParams,
    response_type: 'code',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const exchangeCode = async callbackUrl => {
    const response = await fetch(`${API_URL}/oauth/token`, {
      method: 'POST',
      body: new URLSearchParams({
        ...clientParams,
        grant_type: 'authorization_code',
        code: new URL(callbackUrl).searchParams.get('code'),
        code_verifier: verifier,
      }),
    });
    return (await response.json()).access_token;
  };
  return {consentUrl: `${API_URL}/oauth/authorize?${query}`, exchangeCode};
};

/** Links Claude and resolves with its access token. The redirect to claude.ai is not followed. */
const linkClaude = async code => {
  const {consentUrl, exchangeCode} =
    await startAuthorization(CLAUDE_REDIRECT_URI);
  const response = await fetch(consentUrl, {
    method: 'POST',
    body: new URLSearchParams({code}),
    redirect: 'manual',
  });
  return exchangeCode(response.headers.get('Location'));
};

const callTool = (accessToken, name, toolArguments) =>
  postJson(
    CONNECTOR_URL,
    {
      jsonrpc: '2.0',
      id: 1,
      method: 'tools/call',
      params: {name, arguments: toolArguments},
    },
    {Authorization: `Bearer ${accessToken}`},
  );

module.exports = {
  CLAUDE_REDIRECT_URI,
  CONNECTOR_URL,
  callTool,
  linkClaude,
  startAuthorization,
};
