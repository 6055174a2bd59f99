/** The preview's URL parameters, which select sample data and each fake's result. */
export type PreviewParameters = Readonly<Record<string, string | undefined>>;
