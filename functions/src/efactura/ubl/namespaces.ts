/** The namespace of one of UBL 2.1's schemas, such as `Invoice`. */
export function namespaceOf(schema: string): string {
  return `urn:oasis:names:specification:ubl:schema:xsd:${schema}-2`;
}
