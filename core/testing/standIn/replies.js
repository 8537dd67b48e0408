export const ok = (body, headers = {}) => ({ status: 200, headers, body });

export const refuse = (status, code, headers = {}) => ({
  status,
  headers,
  body: { error: { code, message: code.replace(/_/g, ' ') } },
});
