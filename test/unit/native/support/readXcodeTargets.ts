import { IOSConfig } from 'expo/config-plugins';

interface XcodeTarget {
  name: string;
  /** Entries in the form "AppDelegate.swift in Sources". */
  buildFiles: string[];
  releaseSettings: Record<string, string>;
}

export function readXcodeTargets(projectRoot: string): XcodeTarget[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const sections: Record<string, { files: { comment: string }[] }>[] = Object.values(
    project.hash.project.objects
  );
  const objectsById = Object.assign({}, ...sections) as (typeof sections)[number];

  return IOSConfig.Target.getNativeTargets(project).map(([, target]) => {
    const [, release] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(project, {
      configurationListId: target.buildConfigurationList,
      buildConfiguration: 'Release',
    });
    return {
      name: target.name,
      buildFiles: target.buildPhases
        .flatMap(phase => objectsById[phase.value]?.files ?? [])
        .map(file => file.comment),
      releaseSettings: release.buildSettings as Record<string, string>,
    };
  });
}
