/** The id of the monthly subscription in App Store Connect and in Play Console. */
export const PRODUCT_ID = 'app.fieldquill.sharing.monthly';
