/** Socket errors, then SQLSTATE connection exceptions, shutdowns and "too many connections". */
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$/;

/** pg raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

export function isConnectionError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return (
    CONNECTION_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(message) ||
    isConnectionError(cause)
  );
}
