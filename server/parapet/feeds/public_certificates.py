"""Digests of signer certificates whose private keys are public, so that benign apps use them."""

PUBLIC_CERTIFICATE_DIGESTS = frozenset(
    {
        # AOSP, build/target/product/security: testkey, platform, shared and media.
        "61ed377e85d386a8dfee6b864bd85b0bfaa5af81",
        "a40da80a59d170caa950cf15c18c454d47a39b26989d8b640ecd745ba71bf5dc",
        "27196e386b875e76adf700e7ea84e4c6eee33dfa",
        "c8a2e9bccf597c2fb6dc66bee293fc13f2fc47ec77bc6b2b0d52c11f51192ab8",
        "5b368cff2da2686996bc95eac190eaa4f5630fe5",
        "28bbfe4a7b97e74681dc55c2fbb6ccb8d6c74963733f6af6ae74d8c3a6e879fd",
        "b79df4a82e90b57ea76525ab7037ab238a42f5d3",
        "465983f7791f2abeb43ea2cbdc7f21a8260b72bc08a55c839fc1a43bc741a81e",
        # The same directory, SHA-256 only: networkstack, bluetooth, sdk_sandbox and nfc.
        "e1dbadce60dc080d15b58a014b0dcf9400e24de23fa00b287a5a982bfebda2ee",
        "a6ccc500ff0e7421200eb66a7fe174ef1b00e52ca91727070cbedf061ff76c35",
        "abf21f9e2af1d881cc673fddcefa6ed9c269a437bd64b279cf45844cfd589126",
        "fae9122a8721d6e2a196d2224dffcf773c9127e2bb956cbddb40b009192ffdfd",
        # The debug.keystore of the React Native and Expo project templates.
        "5e8f16062ea3cd2c4a0d547876baa6f38cabf625",
        "fac61745dc0903786fb9ede62a962b399f7348f0bb6f899b8332667591033b9c",
    }
)
