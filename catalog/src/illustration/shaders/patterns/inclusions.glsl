// Wandering veins. `coverage` sets their width.
Paint paintVeins(Fragment fragment, vec3 point) {
  vec4 noise = sampleFractal(scalePoint(vec3(point.x * 0.55, point.y + point.x * 0.6, point.z * 0.7)), 5);
  vec2 widths = coverage * 0.12 * max(0.5 + noise.zw * 2.2, 0.02) * vec2(1.0, 0.5);
  float mask = max(fadeOut(0.3, 1.0, abs(noise.x) / widths.x), 0.7 * fadeOut(0.3, 1.0, abs(noise.y) / widths.y));
  return createPaint(blendColors(0.5 + noise.w * 2.0), mask, 0.0);
}

// A net of filled cracks. `coverage` sets their width, and the palette runs from the middle to the walls.
Paint paintWeb(Fragment fragment, vec3 point) {
  vec4 noise = sampleFractal(scalePoint(point) * 1.2, 5);
  Cell cell = findCell(scalePoint(point) + noise.xyz * 0.45);
  float across = cell.edgeDistance / (coverage * 0.4 * max(0.7 + noise.w * 2.4, 0.02));
  float mask = fadeOut(0.75, 1.0, across);
  return createPaint(pickColor(across) * (1.0 + noise.x), mask, -mask * relief * 0.008);
}

// Filaments at several depths, fainter as they recede.
Paint paintMoss(Fragment fragment, vec3 point) {
  vec3 inward = getInwardDirection(fragment);
  vec4 sum = vec4(0.0);
  for (float depth = 3.0; depth >= 0.0; depth--) {
    vec3 samplePoint = scalePoint(point + inward * depth * 0.13);
    vec4 detail = sampleFractal(samplePoint * 4.5, 4);
    float density = maskByCoverage(sampleNoise(LATTICE_ROTATION * samplePoint).x + detail.z * 0.35, 0.12);
    float alpha = fadeOut(0.6, 1.0, abs(detail.x) / (0.1 * density + 0.0001)) * (1.0 - depth * 0.2);
    sum = mix(sum, vec4(blendColors(0.5 + detail.y * 2.0), 1.0), alpha);
  }
  return createPaint(sum.rgb / max(sum.a, 0.001), sum.a, 0.0);
}

// Fern-like growths, drawn by folding the plane once for each order of branches.
Paint paintDendrites(Fragment fragment, vec3 point) {
  vec2 warped = point.xy + sampleFractal(point * 3.0 + patternOrigin, 5).xy * 0.2;
  float mask = 0.0;
  for (float fern = -1.0; fern <= 1.0; fern++) {
    float scale = frequency * (1.0 + abs(fern) * 0.35 + fern * 0.12);
    vec2 branch = mat2(cos(fern * 0.5), sin(fern * 0.5), -sin(fern * 0.5), cos(fern * 0.5)) * (warped - vec2(fern * 0.3, -0.7)) * scale;
    for (int order = 0; order < 3; order++) {
      float stemDistance = length(vec2(branch.x, branch.y - clamp(branch.y, 0.0, 1.0))) / scale;
      mask = max(mask, fadeOut(0.006, 0.013, stemDistance));
      branch.x = abs(branch.x);
      float node = clamp(round((branch.y - branch.x) * 6.0) / 6.0, 0.17, 0.84);
      float shrinkage = 1.0 / (0.4 - 0.3 * node);
      branch = mat2(0.707, 0.707, -0.707, 0.707) * vec2(branch.x, branch.y - node) * shrinkage;
      scale *= shrinkage;
    }
  }
  return createPaint(palette[0], mask * coverage, 0.0);
}

// Straight needles inside the stone. `frequency` is their count and `coverage` sets their thickness.
Paint paintNeedles(Fragment fragment, vec3 point) {
  vec3 inward = mix(rotateToLocal(fragment.rotation, fragment.view), getInwardDirection(fragment), 0.12);
  vec2 shadeAndMask = vec2(0.0);
  for (float needle = 0.0; needle < frequency; needle++) {
    vec3 random = hashPoint(patternOrigin + needle * 7.3);
    vec3 axis = hashPoint(patternOrigin + mod(needle, 3.0) * 31.0) - 0.5 + (random.zxy - 0.5) * 0.4;
    vec3 across = normalize(cross(inward, axis * vec3(1.0, 1.0, 0.3)));
    float separation = abs(dot((random - 0.5) * 1.3 - point, across));
    float alpha = fadeOut(0.6, 1.0, separation / (coverage * 0.03 * (0.25 + random.x))) * (0.55 + 0.45 * random.x);
    shadeAndMask = mix(shadeAndMask, vec2(random.y, 1.0), alpha);
  }
  return Paint(blendColors(shadeAndMask.x), shadeAndMask.y, 0.0, 0.0, shadeAndMask.y * 0.2);
}

// Sections of shells: coiled, ribbed or crescent-shaped.
Paint paintShells(Fragment fragment, vec3 point) {
  Cell cell = findCell(scalePoint(vec3(point.x, point.y - point.z * 0.4, 0.0)));
  vec2 offset = rotateInCell(cell) / (0.34 + 0.16 * cell.random.y);
  float radius = length(offset);
  float angle = atan(offset.y, offset.x);
  float whorl = log(radius + 0.02) * 1.5 - angle / TAU;
  float coil = sqrt(abs(sin(whorl * TAU * 0.5))) * (0.85 + 0.15 * sin(angle * 22.0)) * step(whorl, 0.0);
  float hingeAngle = atan(offset.x, offset.y + 0.95);
  float valve = sqrt(max(1.0 - radius * radius, 0.0)) * (0.75 + 0.25 * sin(hingeAngle * 34.0)) * step(abs(hingeAngle), 0.9);
  float crescent = fadeOut(0.04, 0.16, abs(radius - 0.8)) * smoothstep(-0.2, 0.3, offset.y);
  float kind = fract(cell.random.z * 9.0);
  float shell = (kind < 0.3 ? coil : kind < 0.65 ? valve : crescent) * step(cell.random.x, coverage) * smoothstep(0.0, 0.08, cell.edgeDistance);
  return createPaint(pickColor(cell.random.y) * (0.3 + 0.8 * shell), smoothstep(0.05, 0.4, shell), shell * relief * 0.09 / frequency);
}

// Lengthwise sections of high-spired snail shells.
Paint paintSpires(Fragment fragment, vec3 point) {
  Cell cell = findCell(scalePoint(vec3(point.xy, 0.0)));
  vec2 offset = rotateInCell(cell);
  float along = offset.x + 0.5;
  float whorl = abs(sin(sqrt(max(along, 0.0)) * 22.0));
  float across = abs(offset.y) / max(along * (0.14 + 0.08 * whorl), 0.001);
  float chamber = smoothstep(0.45, 0.7, whorl) * fadeOut(0.5, 0.7, across);
  return createPaint(pickColor(cell.random.y) * (1.0 - 0.8 * chamber), coverage * fadeOut(0.9, 1.0, across) * step(along, 1.0), 0.0);
}

// Polygonal coral chambers with radial walls. The palette is the center, the chamber and the wall.
Paint paintCorallites(Fragment fragment, vec3 point) {
  const vec2 HEXAGON_PERIOD = vec2(1.0, 1.732);
  vec2 planar = warpPoint(scalePoint(point * (1.25 - 0.35 * point.z)), 0.16).xy;
  vec2 first = mod(planar, HEXAGON_PERIOD) - HEXAGON_PERIOD * 0.5;
  vec2 second = mod(planar + HEXAGON_PERIOD * 0.5, HEXAGON_PERIOD) - HEXAGON_PERIOD * 0.5;
  vec2 offset = length(first) < length(second) ? first : second;
  vec3 chamber = palette[1] * (1.0 + 0.28 * sin(atan(offset.y, offset.x) * 26.0));
  vec3 color = mix(palette[0], chamber, smoothstep(0.08, 0.3, length(offset)));
  float wall = smoothstep(0.43, 0.49, max(abs(offset.x), dot(abs(offset), HEXAGON_PERIOD * 0.5)));
  return createPaint(mix(color, palette[2], wall), coverage, 0.0);
}

// Sets of parallel plates that cross, as in a Widmanstatten pattern or a spinifex texture.
Paint paintLamellae(Fragment fragment, vec3 point) {
  vec3 top = vec3(0.0);
  for (float family = 0.0; family < 3.0; family++) {
    vec2 axis = vec2(cos(family * 1.05 + 0.3), sin(family * 1.05 + 0.3));
    float across = dot(point.xy, axis) * frequency;
    float along = dot(point.yx, axis * vec2(1.0, -1.0)) * 1.3 + hashPoint(vec3(floor(across), family, 3.0)).x;
    vec3 random = hashPoint(vec3(floor(across), floor(along), family) * 7.0 + patternOrigin);
    if (random.x > top.x) top = vec3(random.x, (family + random.y) / 3.0, abs(fract(across) - 0.5));
  }
  return createPaint(blendColors(top.y) * (1.0 - 0.55 * smoothstep(0.36, 0.48, top.z)), coverage, -top.z * relief * 0.015);
}

// Host rock around a star-shaped core with `frequency` points, as in a thunderegg.
Paint paintStar(Fragment fragment, vec3 point) {
  vec4 noise = sampleFractal(point * 1.4 + patternOrigin, 2);
  float lobe = abs(sin((atan(point.y, point.x) + noise.x * 0.7) * frequency * 0.5));
  float mask = smoothstep(0.0, 0.015, length(point.xy) - 0.9 + 0.4 * pow(lobe, 0.6) + noise.y * 0.2);
  return createPaint(blendColors(0.5 + sampleFractal(point * 9.0, 4).x * 2.0), mask * coverage, 0.0);
}

// The graphite cross of chiastolite.
Paint paintCross(Fragment fragment, vec3 point) {
  vec4 noise = sampleFractal(scalePoint(point), 3);
  vec2 folded = abs(point.xy) + noise.xy * 0.07;
  float arms = min(folded.x, folded.y) - 0.035 - 0.2 * pow(length(folded), 3.0);
  return createPaint(palette[0], coverage * fadeOut(0.0, 0.05, min(arms, folded.x + folded.y - 0.24)), 0.0);
}
