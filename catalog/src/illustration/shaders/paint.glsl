// What one layer adds to a pixel.
struct Paint {
  vec3 color;
  float alpha;
  float height;
  float metalness;
  float emission;
};

Paint createPaint(vec3 color, float alpha, float height) {
  return Paint(color, alpha, height, 0.0, 0.0);
}

// Returns one of the palette's colors, each for an equal share of `fraction`.
vec3 pickColor(float fraction) {
  return palette[clamp(int(fraction * float(paletteSize)), 0, paletteSize - 1)];
}

// Returns the palette as a gradient over `fraction`.
vec3 blendColors(float fraction) {
  float scaled = clamp(fraction, 0.0, 1.0) * float(paletteSize - 1);
  return mix(palette[int(scaled)], palette[min(int(scaled) + 1, paletteSize - 1)], fract(scaled));
}

vec3 scalePoint(vec3 point) {
  return point * frequency + patternOrigin;
}

vec3 warpPoint(vec3 point, float amplitude) {
  return point + sampleFractal(point * 1.3, 3).xyz * amplitude;
}

// Returns a mask that covers about `coverage` of the values of a fractal `noise`.
float maskByCoverage(float noise, float softness) {
  return coverage == 1.0 ? 1.0 : smoothstep(-softness, softness, noise + (coverage - 0.5) * 0.55);
}

// Returns the refracted view direction in the space of the pattern.
vec3 getInwardDirection(Fragment fragment) {
  vec3 direction = refract(fragment.view, fragment.normal, 0.66);
  return isAggregate ? direction : rotateToLocal(fragment.rotation, direction);
}

// Returns the component of `offset` that lies in the surface.
vec3 projectOnSurface(Fragment fragment, vec3 offset) {
  vec3 normal = isAggregate ? fragment.normal : rotateToLocal(fragment.rotation, fragment.normal);
  return offset - normal * dot(offset, normal);
}
