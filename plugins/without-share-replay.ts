import { CodeGenerator, withMainActivity, type ConfigPlugin } from "expo/config-plugins";

const DISCARD_DELIVERED_SHARE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == android.content.Intent.ACTION_SEND && (savedInstanceState != null || isFromHistory)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android recreates an activity with the intent that first launched it, and expo-sharing reads that intent again in
 * `super.onCreate`. This discards the SEND intent of a restored activity first, so that an old share does not reopen.
 */
const withoutShareReplay: ConfigPlugin = (config) =>
    withMainActivity(config, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: DISCARD_DELIVERED_SHARE,
            tag: "without-share-replay",
            anchor: /override fun onCreate\(savedInstanceState/,
            offset: 1,
            comment: "    //",
        }).contents;
        return mod;
    });

export default withoutShareReplay;
