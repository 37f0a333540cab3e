// Interlocking angular crystals.
Paint paintGrains(Fragment fragment, vec3 point) {
  Cell cell = findCell(warpPoint(scalePoint(point), 0.85));
  float mask = step(cell.random.x, coverage);
  float tilt = dot(cell.offset, cell.random.zxy - 0.5) * smoothstep(0.0, 0.2, cell.edgeDistance);
  return createPaint(pickColor(cell.random.y) * (0.8 + 0.4 * cell.random.z), mask, mask * tilt * relief * 0.55 / frequency);
}

// Elongated rectangular crystals in random orientations.
Paint paintLaths(Fragment fragment, vec3 point) {
  Cell cell = findCell(warpPoint(scalePoint(point), 0.08));
  vec2 across = abs(rotateInCell(cell));
  float outline = max(across.x / (0.25 + 0.3 * cell.random.z), across.y / (0.07 + 0.12 * cell.random.y));
  float mask = step(cell.random.x, coverage) * fadeOut(0.85, 1.0, outline);
  return createPaint(pickColor(fract(cell.random.y * 7.0)) * (0.8 + 0.3 * cell.random.z), mask, mask * relief * 0.003);
}

// Angular fragments in a cement.
Paint paintClasts(Fragment fragment, vec3 point) {
  Cell cell = findCell(warpPoint(scalePoint(point), 0.16));
  float inset = cell.edgeDistance - 0.04 - 0.14 * cell.random.z;
  float isPresent = step(cell.random.x, coverage);
  vec3 color = pickColor(cell.random.y) * (0.85 + 0.3 * cell.random.z + sampleFractal(point * 14.0, 3).x * 0.6);
  return createPaint(color, isPresent * smoothstep(0.0, 0.02, inset), isPresent * smoothstep(-0.04, 0.08, inset) * relief * 0.05 / frequency);
}

// Returns the height of a rounded body inside `cell`: 0 at its outline and up to 1 in its middle.
float measureDome(Cell cell, float radius) {
  float inset = -log(exp(-9.0 * cell.edgeDistance * 0.7) + exp(-9.0 * (radius - cell.centerDistance))) / 9.0;
  return step(cell.random.x, coverage) * sqrt(clamp((inset - 0.01) * 4.0, 0.0, 1.0));
}

Paint paintPebbles(Fragment fragment, vec3 point) {
  Cell cell = findCell(warpPoint(scalePoint(point * vec3(0.8, 1.0, 0.8)), 0.12));
  float dome = measureDome(cell, 0.62);
  vec3 color = pickColor(cell.random.y) * (0.6 + 0.3 * cell.random.z + 0.35 * dome + sampleFractal(point * 16.0, 2).x * 0.4);
  return createPaint(color, smoothstep(0.0, 0.2, dome), dome * relief * 0.17 / frequency);
}

// Pebbles flattened by deformation.
Paint paintLenses(Fragment fragment, vec3 point) {
  return paintPebbles(fragment, point * vec3(0.4, 1.2, 0.4));
}

Paint paintVesicles(Fragment fragment, vec3 point) {
  Cell cell = findCell(warpPoint(scalePoint(point * vec3(0.8, 1.0, 1.0)), 0.3));
  float dome = measureDome(cell, 0.32 + 0.34 * cell.random.z);
  // The wall nearest to the key light lies in shadow.
  float shadow = clamp(0.72 + dot(cell.offset, keyDirection) * 1.3, 0.3, 1.0);
  return createPaint(palette[0], smoothstep(0.0, 0.45, dome) * shadow, -dome * 0.26 / frequency);
}

// Round spots with concentric zones. The palette runs from center to rim.
Paint paintOrbs(Fragment fragment, vec3 point) {
  Cell cell = findCell(warpPoint(scalePoint(point), 0.2));
  float radius = length(mix(cell.offset, projectOnSurface(fragment, cell.offset), 0.8 - relief * 0.6)) / (0.28 + 0.3 * cell.random.z);
  float mask = step(cell.random.x, coverage) * fadeOut(0.92, 1.0, radius) * smoothstep(0.0, 0.05, cell.edgeDistance);
  return createPaint(mix(pickColor(radius), blendColors(radius), 0.45), mask, 0.0);
}

// Ragged spots, as in snowflake obsidian.
Paint paintSpots(Fragment fragment, vec3 point) {
  Cell cell = findCell(scalePoint(point));
  vec4 noise = sampleFractal(scalePoint(point) * 5.0, 3);
  float mask = step(cell.random.x, coverage) * fadeOut(0.0, 0.05, cell.centerDistance + noise.x * 0.4 - 0.3 - 0.17 * cell.random.z);
  return createPaint(pickColor(cell.random.y) * (1.0 + noise.y), mask, mask * relief * 0.008);
}

// Reflective platelets, each with its own brightness.
Paint paintGlitter(Fragment fragment, vec3 point) {
  Cell cell = findCell(scalePoint(point));
  float mask = step(cell.random.x, coverage) * step(0.12, cell.edgeDistance);
  float flash = pow(cell.random.z, 3.0) * (0.35 + 0.65 * max(dot(fragment.normal, normalize(keyDirection - fragment.view)), 0.0));
  return Paint(pickColor(cell.random.y), mask * (0.2 + flash), 0.0, 0.0, mask * flash * 0.8);
}

Paint paintMetalFlecks(Fragment fragment, vec3 point) {
  float clustering = sampleNoise(scalePoint(point) * 0.17).x * 0.4;
  vec4 noise = sampleFractal(scalePoint(point), 3);
  float mask = maskByCoverage(noise.x + clustering - 0.08, 0.01);
  return Paint(pickColor(0.5 + noise.y * 2.0), mask, mask * noise.z * 0.004, mask, mask * (0.25 + noise.w * 0.6));
}

// A metal mesh around rounded windows, as in a pallasite.
Paint paintMetalWeb(Fragment fragment, vec3 point) {
  float mask = fadeOut(0.1, 0.25, measureDome(findCell(warpPoint(scalePoint(point), 0.4)), 0.72));
  return Paint(palette[0], mask, 0.0, mask, mask * 0.3);
}
