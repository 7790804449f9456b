/**
 * Writes the gradient's magnitude to red and its angle to green. Four bilinear
 * samples form a Sobel kernel, and the structure tensor combines the channels.
 * Chroma counts because white paper on a white desk differs mostly in tint.
 * The square root keeps faint edges distinct in 8 bits.
 */
export const GRADIENT_SHADER = `
uniform shader source;

const float PI = 3.14159265;
const float CHROMA_GAIN = 0.8;

float3 toOpponentColor(float3 color) {
  return float3(
    dot(color, float3(0.3, 0.5, 0.2)),
    CHROMA_GAIN * (color.r - color.g),
    CHROMA_GAIN * (color.b - 0.5 * (color.r + color.g)));
}

half4 main(float2 position) {
  float3 falling = float3(source.eval(position + float2(0.5, 0.5)).rgb) -
    float3(source.eval(position - float2(0.5, 0.5)).rgb);
  float3 rising = float3(source.eval(position + float2(0.5, -0.5)).rgb) -
    float3(source.eval(position - float2(0.5, -0.5)).rgb);
  float3 gradientX = toOpponentColor(falling + rising);
  float3 gradientY = toOpponentColor(falling - rising);
  float xx = dot(gradientX, gradientX);
  float yy = dot(gradientY, gradientY);
  float xy = dot(gradientX, gradientY);
  float angle = 0.5 * atan(2.0 * xy, xx - yy + 1e-9);
  float magnitude = 0.5 * sqrt(xx + yy);
  return half4(sqrt(magnitude), fract(angle / PI), 0.0, 1.0);
}`;

/** Non-maximum suppression. The output is `FeatureMaps.edges`. */
export const THINNING_SHADER = `
uniform shader source;

const float PI = 3.14159265;

half4 main(float2 position) {
  float2 center = source.eval(position).rg;
  float2 normal = float2(cos(center.g * PI), sin(center.g * PI));
  float before = source.eval(position - normal).r;
  float after = source.eval(position + normal).r;
  float isMaximum = step(before, center.r) * (1.0 - step(center.r, after));
  float offset =
    0.5 * (after - before) / max(2.0 * center.r - before - after, 1e-4);
  return half4(isMaximum * center.r * center.r, center.g, offset + 0.5, 1.0);
}`;
