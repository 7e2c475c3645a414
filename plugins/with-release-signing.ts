import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

/** Gradle reads the properties when it runs, so no password is written into the generated project. */
const SIGNING_SCRIPT = `
def missingSigningProperties = [
    'WAKEFRONT_UPLOAD_STORE_FILE',
    'WAKEFRONT_UPLOAD_STORE_PASSWORD',
    'WAKEFRONT_UPLOAD_KEY_ALIAS',
    'WAKEFRONT_UPLOAD_KEY_PASSWORD',
].findAll { !findProperty(it) }

android {
    signingConfigs {
        release {
            if (missingSigningProperties.isEmpty()) {
                storeFile file(findProperty('WAKEFRONT_UPLOAD_STORE_FILE'))
                storePassword findProperty('WAKEFRONT_UPLOAD_STORE_PASSWORD')
                keyAlias findProperty('WAKEFRONT_UPLOAD_KEY_ALIAS')
                keyPassword findProperty('WAKEFRONT_UPLOAD_KEY_PASSWORD')
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}

gradle.taskGraph.whenReady { taskGraph ->
    if (!missingSigningProperties.isEmpty() && taskGraph.hasTask(':app:preReleaseBuild')) {
        throw new GradleException("A release build needs the Gradle properties \${missingSigningProperties.join(', ')}")
    }
}
`;

/** Signs Android releases with the upload key. Expo's template signs them with its public debug key. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(SIGNING_SCRIPT))
      gradleConfig.modResults.contents += SIGNING_SCRIPT;
    return gradleConfig;
  });

export default withReleaseSigning;
