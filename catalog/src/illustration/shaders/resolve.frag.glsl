// Downsamples the shaded specimen over its ground shadow, flipped so that the top row is read first.
out vec4 colorOutput;

const float SHADOW_OPACITY = 0.42;

void main() {
  vec2 point = vec2(screenPoint.x, 1.0 - screenPoint.y);
  vec4 specimen = sampleBlurred(shadedMap, point, 0.33);
  // The outline tends toward middle gray, which separates white stones from light backgrounds and black from dark.
  float outline = 1.0 - 0.5 * (sampleBlurred(shadedMap, point, 2.0).a + sampleBlurred(shadedMap, point, 4.5).a);
  float brightness = dot(specimen.rgb, vec3(0.3, 0.55, 0.15)) / max(specimen.a, 0.001);
  specimen.rgb *= 1.0 + outline * (0.7 * fadeOut(0.12, 0.3, brightness) - 0.27 * smoothstep(0.68, 0.92, brightness));
  vec2 borderFade = smoothstep(0.0, 0.06, min(point, 1.0 - point));
  float shadow = sampleBlurred(occlusionMap, point, 1.5).z * borderFade.x * borderFade.y;
  float alpha = mix(SHADOW_OPACITY * shadow * shadow, 1.0, specimen.a);
  colorOutput = vec4(specimen.rgb / max(alpha, 0.001), alpha);
}
