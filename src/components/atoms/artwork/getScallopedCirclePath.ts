/** Returns the SVG path of a circle around the origin whose edge is `scallopCount` outward arcs. */
export function getScallopedCirclePath(radius: number, scallopCount: number): string {
  const stepRadians = (2 * Math.PI) / scallopCount;
  const arcRadius = (radius * stepRadians * 0.56).toFixed(2);
  const arcs = Array.from({ length: scallopCount }, (_, index) => {
    const x = (radius * Math.sin((index + 1) * stepRadians)).toFixed(2);
    const y = (-radius * Math.cos((index + 1) * stepRadians)).toFixed(2);
    return `A${arcRadius} ${arcRadius} 0 0 1 ${x} ${y}`;
  });
  return `M0 ${-radius}${arcs.join('')}z`;
}
