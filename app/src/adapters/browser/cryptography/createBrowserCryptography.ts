import type { Cryptography } from '../../../ports/Cryptography';
export const createBrowserCryptography = () => ({}) as Cryptography;
