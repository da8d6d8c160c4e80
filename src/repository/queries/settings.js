import { selectRow } from '../sql'

/** @returns {Promise<{ isPremium: boolean, currencyCode: string | null }>} */
export async function getSettings(connection) {
  const row = await selectRow(connection, 'SELECT premium, currency_code FROM settings')
  return { isPremium: Boolean(row.premium), currencyCode: row.currency_code }
}

/** A null `purchaseTokenHash` turns Premium off. */
export async function setPurchase(connection, purchaseTokenHash) {
  await connection.execute(
    `UPDATE settings SET premium = ?1 NOT NULL, purchase_token_hash = ?1
    WHERE purchase_token_hash IS NOT ?1`,
    [purchaseTokenHash],
  )
}

export async function setCurrencyCode(connection, currencyCode) {
  await connection.execute('UPDATE settings SET currency_code = ?', [currencyCode])
}
