import { listErrorChain } from '../errorChain';

// SQLSTATE 08 (connection exception), 57P (shutdown), 53300 (too many connections); socket errors.
const CONNECTION_ERROR_CODE = /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_)/;
// pg's own connection errors have no code.
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|not queryable$|trying to connect$/;

export function isConnectionError(error: unknown): boolean {
  return listErrorChain(error).some(
    ({ code = '', message }) =>
      CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message)
  );
}
