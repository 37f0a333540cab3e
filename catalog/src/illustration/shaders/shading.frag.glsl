// Lights the painted part and writes display colors.
out vec4 colorOutput;

// Returns the normal with the crystal's edges rounded (xyz), and the closeness to an edge (w).
vec4 bevelEdges(Fragment fragment) {
  if (!isCrystal || faceCount == 0) return vec4(fragment.normal, 0.0);
  float wear = max(sampleFractal(fragment.position * 9.0, 2).x, 0.0);
  float width = clarity == 1.0 ? 0.002 : (0.03 + 0.11 * wear) * min(1.0, 0.3 + 2.0 * extent.z);
  vec4 sum = vec4(0.0);
  for (int index = 0; index < faceCount; index++) {
    vec4 face = faces[index];
    sum += vec4(face.xyz, 1.0) * max(1.0 - (face.w - dot(face.xyz, fragment.localPosition)) / width, 0.0);
  }
  return vec4(rotateToWorld(fragment.rotation, normalize(sum.xyz)), clamp(sum.w - 1.0, 0.0, 1.0));
}

// Tilts `normal` by the surface gradient of the painted height.
vec3 applyHeight(vec3 normal, vec3 position, float height) {
  ivec2 right = ivec2(gl_FragCoord.xy) + ivec2(1, 0);
  ivec2 above = ivec2(gl_FragCoord.xy) + ivec2(0, 1);
  vec3 rightStep = texelFetch(positionMap, right, 0).xyz - position;
  vec3 aboveStep = texelFetch(positionMap, above, 0).xyz - position;
  vec3 rightDual = cross(aboveStep, normal);
  vec3 gradient = (texelFetch(finishMap, right, 0).x - height) * rightDual
    + (texelFetch(finishMap, above, 0).x - height) * cross(normal, rightStep);
  gradient /= max(dot(rightStep, rightDual), 2e-6);
  return normalize(normal - gradient / max(1.0, length(gradient) * 0.7));
}

// `scattering` wraps the key light around the stone and saturates its shadows.
vec3 shadeDiffuse(vec3 color, vec3 normal, vec2 visibility, float scattering) {
  float key = max(dot(normal, keyDirection) + scattering * 0.25, 0.0) / (1.0 + scattering * 0.35);
  key *= mix(visibility.y, 1.0, 0.1 + scattering * 0.2);
  float ambient = 0.27 + 0.13 * normal.y + 0.17 * max(dot(normal, FILL_DIRECTION), 0.0) + 0.4 * max(dot(normal, RIM_DIRECTION), 0.0);
  vec3 hue = color / max(max(color.r, color.g), color.b);
  vec3 bounced = hue * (0.06 + scattering * 0.14) * (1.0 - key) * (0.3 + 0.7 * visibility.x);
  return color * (vec3(0.95, 0.92, 0.87) * key + vec3(0.96, 0.99, 1.04) * ambient * visibility.x + bounced);
}

// Deepens saturated colors, compresses highlights toward white, then encodes to sRGB.
vec3 encodeDisplayColor(vec3 color) {
  const float KNEE = 0.68;
  float weakest = min(color.r, min(color.g, color.b));
  float strongest = max(color.r, max(color.g, color.b));
  color -= min(weakest * 0.7, 0.03) * (1.0 - weakest / strongest) * (1.0 - optics.x);
  float peak = max(strongest, KNEE);
  float compressedPeak = 1.0 - (1.0 - KNEE) * (1.0 - KNEE) / (peak + 1.0 - 2.0 * KNEE);
  color = mix(vec3(compressedPeak), color * compressedPeak / peak, 1.0 / (0.75 * (peak - compressedPeak) + 1.0));
  return mix(color * 12.92, 1.055 * pow(color, vec3(1.0 / 2.4)) - 0.055, step(0.0031308, color));
}

void main() {
  Fragment fragment = readFragment();
  vec4 paint = texelFetch(colorMap, ivec2(gl_FragCoord.xy), 0);
  vec3 finish = texelFetch(finishMap, ivec2(gl_FragCoord.xy), 0).xyz;
  vec3 color = clamp(paint.rgb, 0.002, 1.0);
  vec2 visibility = sampleBlurred(occlusionMap, screenPoint, 0.5).xy;
  vec4 bevel = bevelEdges(fragment);
  vec3 normal = applyHeight(bevel.xyz, fragment.position, finish.x);
  float translucency = clarity * (1.0 - paint.a);

  vec3 body = shadeDiffuse(color, normal, visibility, min(translucency * 3.0, 1.0));
#ifdef TRANSMISSIVE
  // Crystals are cloudy toward the end at which they were attached.
  float cloudiness = isCrystal && clarity < 1.0 ? 0.5 * fadeOut(-0.8, 0.2, fragment.localPosition.y / extent.y) : 0.0;
  vec3 interior = traceInterior(fragment, normal, color) * mix(color * 0.3, vec3(1.1), visibility.x) * (0.82 + 0.3 * dot(normal, keyDirection) * mix(0.5, 1.0, visibility.y));
  body = mix(body, interior, translucency * (1.0 - cloudiness));
#endif
  body += bevel.w * sqrt(color) * (0.07 + 0.36 * translucency) * visibility.x * (0.3 + max(dot(normal, keyDirection), 0.0));

  // The position term stands for lights at a finite distance, which grade a flat face.
  float reflection = sampleStudio(normalize(reflect(fragment.view, normal) + fragment.position * 0.3), optics.x);
  reflection *= mix(0.25, 1.0, visibility.x) * mix(0.45, 1.0, visibility.y);
  float broadReflection = 0.06 + 1.45 * reflection / (1.0 + 0.3 * reflection) + 0.26 * max(dot(normal, keyDirection), 0.0) * visibility.y;
  vec3 metal = color * broadReflection * mix(normalize(color) * 1.2, vec3(1.0), min(broadReflection * 1.5, 1.0));
  body = mix(body, color * (0.12 + broadReflection * 0.9), optics.w);
  body = mix(body, metal, min(optics.z + finish.y, 1.0));

  // A polished face shows a faint diagonal glare even where it reflects no light source.
  float glare = fragment.position.y - fragment.position.x * 0.8 + (normal.y - normal.x) * 1.5 - 1.65;
  if (relief == 0.0 && !isCrystal) reflection += 2.2 * smoothstep(0.0, 0.05 + optics.x, glare) * exp(-abs(glare) * 2.2);

  float grazing = pow(1.0 - clamp(-dot(fragment.view, normal), 0.0, 1.0), 4.0);
  float fresnel = min(optics.y, 0.07) + 0.36 * grazing * (1.0 - 0.9 * optics.x);
  colorOutput = vec4(encodeDisplayColor(body * (1.0 - fresnel) + reflection * fresnel + color * finish.z), 1.0);
}
