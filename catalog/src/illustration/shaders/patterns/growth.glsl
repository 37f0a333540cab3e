// Color zones and surface marks that follow each crystal's own axes.

// Returns the mask of the zone at the high end of `coordinate`, which runs from 0 to 1. `frequency` is its sharpness.
float maskZone(float coordinate, vec3 point) {
  float boundary = coordinate - 1.0 + coverage + sampleFractal(point * 5.0, 2).x * 0.08;
  return smoothstep(-0.5, 0.5, boundary * frequency);
}

Paint paintTip(Fragment fragment, vec3 point) {
  return createPaint(palette[0], maskZone(0.5 + 0.5 * fragment.localPosition.y / extent.y, point), 0.0);
}

Paint paintBase(Fragment fragment, vec3 point) {
  float mask = maskZone(0.5 - 0.5 * fragment.localPosition.y / extent.y, point);
  return createPaint(palette[0], mask * mask, 0.0);
}

// A zone at one side.
Paint paintSector(Fragment fragment, vec3 point) {
  return createPaint(palette[0], maskZone(0.5 + 0.5 * fragment.localPosition.x / extent.x, point), 0.0);
}

// A three-sided zone around the growth axis, as in a slice of tourmaline.
Paint paintSection(Fragment fragment, vec3 point) {
  vec2 across = fragment.localPosition.xz;
  float radius = length(across) * (0.96 + 0.09 * cos(3.0 * atan(across.x, across.y)));
  return createPaint(palette[0], maskZone(1.0 - radius, point), 0.0);
}

// A zone around the center, seen through the faces.
Paint paintCore(Fragment fragment, vec3 point) {
  vec3 inward = rotateToLocal(fragment.rotation, refract(fragment.view, fragment.normal, 0.66));
  vec3 inside = (fragment.localPosition + inward * 0.45) / extent;
  vec3 cubed = inside * inside * inside;
  float radius = isCrystal ? pow(dot(cubed, cubed), 1.0 / 6.0) : length(point.xy);
  return createPaint(palette[0], maskZone(1.0 - radius, point), 0.0);
}

// Earlier terminations preserved inside a crystal.
Paint paintPhantoms(Fragment fragment, vec3 point) {
  vec3 inward = rotateToLocal(fragment.rotation, mix(fragment.view, -fragment.normal, 0.12));
  vec3 nearest = fragment.localPosition - inward * dot(fragment.localPosition.xz, inward.xz) / dot(inward.xz, inward.xz);
  vec4 noise = sampleFractal(point * 14.0, 3);
  float level = (nearest.y + length(nearest.xz) * 1.25 + noise.x * 0.15) / extent.y - 0.55;
  float mask = step(level, 0.0) * (0.35 + 0.65 * fract(level * frequency)) * fadeOut(0.8, 0.95, length(nearest.xz));
  return createPaint(palette[0] * (1.0 + noise.y * 1.5), mask * coverage * 1.3, 0.0);
}

Paint paintGrooves(vec3 coordinate) {
  vec4 noise = sampleFractal(coordinate * frequency, 2);
  return createPaint(vec3(0.0), max(noise.y, 0.0) * 0.5 * coverage, noise.x * coverage * 0.11 / frequency);
}

// Grooves along the growth axis. `coverage` is their depth.
Paint paintStriations(Fragment fragment, vec3 point) {
  return paintGrooves(fragment.localPosition * vec3(1.0, 0.012, 1.0) + fragment.variation);
}

// Grooves across the growth axis. `coverage` is their depth.
Paint paintSteps(Fragment fragment, vec3 point) {
  return paintGrooves(fragment.localPosition * vec3(0.04, 1.0, 0.04) + fragment.variation);
}

// The torn edges of thin, slightly bent cleavage sheets. `coverage` is their depth.
Paint paintLaminae(Fragment fragment, vec3 point) {
  vec4 noise = sampleFractal(scalePoint(point), 4);
  float level = noise.x * 4.0 + fragment.localPosition.x * 1.2;
  float bend = sampleNoise(scalePoint(point) * 2.0).y;
  return createPaint(vec3(0.0), fract(level) * 0.25 * coverage, (floor(level) * 0.004 + bend * 0.06) * coverage);
}

// The concentric ribs of a conchoidal fracture. `coverage` is their depth.
Paint paintRipples(Fragment fragment, vec3 point) {
  vec4 nearestFace = vec4(0.0, 0.0, 1.0, -9.0);
  for (int index = 0; index < faceCount; index++) {
    float closeness = dot(faces[index].xyz, point / extent) / faces[index].w;
    if (closeness > nearestFace.w) nearestFace = vec4(faces[index].xyz, closeness);
  }
  vec3 impact = normalize(nearestFace.xyz + (hashPoint(nearestFace.xyz * 90.0) - 0.5) * 1.4) * extent * 0.85;
  float radius = distance(point, impact);
  float ribs = sin(radius * frequency + 1.5 * sin(radius * frequency * 0.37));
  return createPaint(vec3(0.0), 0.0, ribs * coverage * radius * 0.3 / frequency);
}
