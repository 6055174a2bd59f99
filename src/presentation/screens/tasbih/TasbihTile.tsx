export function TasbihTile(): null {
  return null;
}
